import {Router} from 'express';

export function createLinkRoutes() {
  return Router();
}
