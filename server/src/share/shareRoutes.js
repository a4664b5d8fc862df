import {Router} from 'express';

export function createShareRoutes() {
  return Router();
}
