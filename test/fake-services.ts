import type { DeviceServices } from '@/lib/device-services';
import type { StoreBilling } from '@/lib/store-billing';

export function createFakeStoreBilling(overrides: Partial<StoreBilling> = {}): StoreBilling {
  return {
    fetchPlans: () => Promise.resolve([]),
    purchasePlan: () => Promise.resolve({ status: 'cancelled' }),
    getPurchases: () => Promise.resolve([]),
    restorePurchases: () => Promise.resolve([]),
    openSubscriptionSettings: () => Promise.resolve(),
    ...overrides,
  };
}

export function createFakeServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  return {
    apiUrl: 'http://api.test',
    tokenStorage: { getItem: () => Promise.resolve(null), setItem: () => Promise.resolve() },
    storeBilling: createFakeStoreBilling(),
    VideoView: () => null,
    requestCameraPermission: () => Promise.resolve(true),
    createUploadPart: (file) => Promise.resolve(file),
    createMediaSource: (uri, headers) => Promise.resolve({ uri, headers }),
    deleteLocalFile: () => undefined,
    shareFile: () => Promise.resolve(),
    ...overrides,
  };
}
