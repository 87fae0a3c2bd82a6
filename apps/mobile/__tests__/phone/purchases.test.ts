import { Platform } from 'react-native';
import { purchases } from '../../src/device/phone/purchases';
import { NativePurchases } from '../../src/device/phone/specs/NativePurchases';

jest.mock('../../src/device/phone/specs/NativePurchases', () => ({
  NativePurchases: { buy: jest.fn(), proof: jest.fn() },
}));

test('a purchase names the store of this platform', async () => {
  NativePurchases.buy.mockResolvedValue({ status: 'purchased', proof: 'signed' });

  expect(await purchases.buy()).toEqual({
    status: 'purchased',
    purchase: {
      store: Platform.select({ ios: 'apple', android: 'google' }),
      productId: 'app.fudemichi.unlimited',
      proof: 'signed',
    },
  });
});

test.each(['cancelled', 'pending', 'failed'])('a %s purchase grants nothing', async status => {
  NativePurchases.buy.mockResolvedValue({ status, proof: '' });

  expect(await purchases.buy()).toEqual({ status });
});

// Kotlin's null arrives as null, and Swift's nil as undefined.
test.each([null, undefined])('a proof of %s means that nothing is owned', async proof => {
  NativePurchases.proof.mockResolvedValue(proof);

  expect(await purchases.entitlement()).toBeNull();
});

test('a store that cannot be reached is not taken for "not owned"', async () => {
  NativePurchases.proof.mockRejectedValue(new Error('Play answered 2'));

  await expect(purchases.entitlement()).rejects.toThrow('Play answered 2');
});
