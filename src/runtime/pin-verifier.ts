/** Salted PIN hashes in the secure store, for unlocking without the server. */
import type { StaffMember } from '@/domain/records';
import type { DeviceContext } from '@/sync/context';

interface PinVerifier {
  /** Keychain entries outlive a reinstall on iOS; a verifier counts only for the link that created it. */
  deviceId: string | null;
  pinVersion: number;
  salt: string;
  hash: string;
}

function getSecretKey(memberId: string): string {
  return `pin-verifier.${memberId}`;
}

async function readVerifier({ services }: DeviceContext, memberId: string): Promise<PinVerifier | null> {
  const json = await services.secrets.getItem(getSecretKey(memberId));
  return json === null ? null : JSON.parse(json);
}

/** The verifier's version can be ahead of `member` until the next pull. */
function isCurrent({ stores }: DeviceContext, verifier: PinVerifier, member: StaffMember): boolean {
  return (
    member.active &&
    verifier.pinVersion >= member.pinVersion &&
    verifier.deviceId === stores.device.getState().deviceId
  );
}

export async function storePinVerifier(
  { services }: DeviceContext,
  { id, pinVersion, deviceId }: Pick<StaffMember, 'id' | 'pinVersion'> & Pick<PinVerifier, 'deviceId'>,
  pin: string,
): Promise<void> {
  const salt = services.crypto.createId();
  const verifier: PinVerifier = {
    deviceId,
    pinVersion,
    salt,
    hash: await services.crypto.hashText(salt + pin),
  };
  await services.secrets.setItem(getSecretKey(id), JSON.stringify(verifier));
}

/** Returns null when this device has no current verifier for `member`. */
export async function matchPinVerifier(
  context: DeviceContext,
  member: StaffMember,
  pin: string,
): Promise<boolean | null> {
  const verifier = await readVerifier(context, member.id);
  if (verifier === null || !isCurrent(context, verifier, member)) return null;
  return verifier.hash === (await context.services.crypto.hashText(verifier.salt + pin));
}

export function deletePinVerifier({ services }: DeviceContext, memberId: string): Promise<void> {
  return services.secrets.deleteItem(getSecretKey(memberId));
}

/** Deletes the verifiers of members whose PIN was reset or who were deactivated. */
export async function pruneStaleVerifiers(context: DeviceContext): Promise<void> {
  for (const member of context.stores.device.getState().shop?.members ?? []) {
    const verifier = await readVerifier(context, member.id);
    if (verifier !== null && !isCurrent(context, verifier, member))
      await deletePinVerifier(context, member.id);
  }
}
