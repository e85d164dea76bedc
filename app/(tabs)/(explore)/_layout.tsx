export { ExploreNavigator as default } from '@/components/navigation/ExploreNavigator';

export const unstable_settings = { anchor: 'index' };
