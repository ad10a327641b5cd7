import type { Dependencies } from '../device/dependencies';
import { createRequiredContext } from './createRequiredContext';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<Dependencies>('DependenciesContext');
