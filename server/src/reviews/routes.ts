import type { Routes } from '../http/routes';

export const reviewRoutes: Routes = () => undefined;
