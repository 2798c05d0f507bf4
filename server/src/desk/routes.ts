import type { Routes } from '../http/routes';

export const registerDeskRoutes: Routes = () => undefined;
