import type { Routes } from '../http/routes';

export const deskRoutes: Routes = () => undefined;
