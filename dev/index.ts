import { Platform } from 'react-native';

import { registerApp } from '@/app/register-app';

import { getBrowserFontScale } from './browser-services';
import { createDevServices } from './dev-services';
import { emulateFontScale } from './font-scale';

if (Platform.OS === 'web' && getBrowserFontScale() !== 1) emulateFontScale(getBrowserFontScale());

registerApp(createDevServices());
