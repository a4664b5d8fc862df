import {Router} from 'express';

export function createAccountRoutes() {
  return Router();
}
