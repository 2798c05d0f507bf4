import type { Routes } from '../http/routes';

export const roleRoutes: Routes = () => undefined;
