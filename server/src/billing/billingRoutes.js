import {Router} from 'express';

export function createBillingRoutes() {
  return Router();
}
