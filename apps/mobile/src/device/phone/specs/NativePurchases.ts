import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** A proof is Apple's signed transaction or Google's purchase token. Null means "not owned". */
export interface Spec extends TurboModule {
  price(productId: string): Promise<string>;
  /** Resolves to a status, with a proof when that status is "purchased". */
  buy(productId: string): Promise<{
    status: 'purchased' | 'cancelled' | 'pending' | 'failed';
    proof: string;
  }>;
  restore(productId: string): Promise<string | null>;
  proof(productId: string): Promise<string | null>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export const NativePurchases = TurboModuleRegistry.getEnforcing<Spec>('Purchases');
