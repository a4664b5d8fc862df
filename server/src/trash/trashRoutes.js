import {Router} from 'express';

export function createTrashRoutes() {
  return Router();
}
