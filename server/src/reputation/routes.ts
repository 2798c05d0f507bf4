import type { Routes } from '../http/routes';

export const registerReputationRoutes: Routes = () => undefined;
