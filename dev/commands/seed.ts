import { runMain } from '@/dev/backend/processes';
import { seedBackend } from '@/dev/seed/seedBackend';

runMain(seedBackend);
