import type { Repositories } from '../repositories/createRepositories';
import type { AppServices } from '../services/appServices';

export interface StoreContext {
  services: AppServices;
  repositories: Repositories;
}
