import type { Routes } from '../http/routes';

export const reputationRoutes: Routes = () => undefined;
