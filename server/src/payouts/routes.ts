import type { Routes } from '../http/routes';

export const payoutRoutes: Routes = () => undefined;
