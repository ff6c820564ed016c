import { registerApp } from '@/app/register-app';

import { createDevServices } from './dev-services';

registerApp(createDevServices());
