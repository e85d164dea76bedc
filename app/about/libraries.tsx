export { LibrariesScreen as default } from '@/components/settings/LibrariesScreen';
