import type { Routes } from '../http/routes';

export const siteRoutes: Routes = () => undefined;
