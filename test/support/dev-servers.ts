import { createConsoleClient } from '@/dev/console/console-client';
import { getPorts } from '@/dev/ports';
import { getUrls } from '@/dev/urls';

/** The servers that the Functions emulator uses. */
export const DEV_URLS = getUrls(getPorts());

export const devConsole = createConsoleClient(DEV_URLS.console);
