import {z} from 'zod';
import {ALL_ON, type Devices} from './callState';

const KEY = 'physio-booking.call-devices';
const devices = z.object({microphone: z.boolean(), camera: z.boolean()});

/** What this tab had switched on before it was reloaded. */
export function rememberedDevices(): Devices {
  try {
    return devices.parse(JSON.parse(sessionStorage.getItem(KEY) ?? ''));
  } catch {
    return ALL_ON;
  }
}

export function rememberDevices(chosen: Devices): void {
  try {
    sessionStorage.setItem(KEY, JSON.stringify(chosen));
  } catch {
    // A browser that blocks storage must still make the call.
  }
}
