import type { Routes } from '../http/routes';

export const registerReviewRoutes: Routes = () => undefined;
