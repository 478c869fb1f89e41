// First, because it installs the polyfills that other modules need at import time.
import { createNativeServices } from 'Services/Native';

import { registerApp } from 'App/registerApp';

import { addVendorFakes } from './Fakes/addVendorFakes';

registerApp(addVendorFakes(createNativeServices({ defaultApiUrl: 'http://localhost:8000' })));
