import type {FileHandle} from 'node:fs/promises';

/**
 * False while another handle has a lock that conflicts. The lock goes with the
 * handle or the process, however that ends. Some network disks have no locks,
 * and the library has no build for musl; the lock is then always granted.
 */
export async function tryFileLock(
  file: FileHandle,
  kind: 'shared' | 'exclusive',
): Promise<boolean> {
  try {
    const {tryLock} = await import('fs-native-extensions');
    return tryLock(file.fd, {shared: kind === 'shared'});
  } catch {
    return true;
  }
}
