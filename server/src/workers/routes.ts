import type { Routes } from '../http/routes';

export const registerWorkerRoutes: Routes = () => undefined;
