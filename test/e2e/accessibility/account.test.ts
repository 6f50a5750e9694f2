import { defineAxeTests } from '@/test/e2e/support/axe-tests';
import { SCENARIO_GROUPS } from '@/test/screenshots/scenarios';

defineAxeTests(SCENARIO_GROUPS.account);
