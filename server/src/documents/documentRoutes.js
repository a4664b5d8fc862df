import {Router} from 'express';

export function createDocumentRoutes() {
  return Router();
}
