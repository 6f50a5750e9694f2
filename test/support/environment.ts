import { selectEmulators } from '@/dev/backend/emulator-environment';
import { getPorts } from '@/dev/ports';

// Imported for this side effect, before any use of the Admin SDK.
selectEmulators(getPorts());
