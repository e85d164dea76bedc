import '@expo/metro-runtime';

import { shouldShowPhoneFrame, showPhoneFrame } from './phoneFrame';
import { startPreview } from './startPreview';

if (shouldShowPhoneFrame()) showPhoneFrame();
else startPreview();
