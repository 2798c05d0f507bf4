import type { Routes } from '../http/routes';

export const workerRoutes: Routes = () => undefined;
