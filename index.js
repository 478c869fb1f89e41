// First, because it installs the polyfills that other modules need at import time.
import { createNativeServices } from 'Services/Native';

import { registerApp } from 'App/registerApp';
import { ProPromotion } from 'UI/Widgets';

registerApp({ ...createNativeServices(), AdSlot: ProPromotion });
