export { TourPlayerScreen as default } from '@/components/session/TourPlayerScreen';
