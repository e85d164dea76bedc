export { PhotoCreditsScreen as default } from '@/components/settings/PhotoCreditsScreen';
