import type { Routes } from '../http/routes';

export const profileRoutes: Routes = () => undefined;
