import type { LockScreenTimer } from '../services/LockScreenTimer';

/** Metro picks the `.ios` or `.android` file, so neither bundle holds the other's native module. */
export function createLockScreenTimer(): LockScreenTimer;
