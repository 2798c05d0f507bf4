import type { Routes } from '../http/routes';

export const waitlistRoutes: Routes = () => undefined;
