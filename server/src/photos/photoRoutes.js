import {Router} from 'express';

export function createPhotoRoutes() {
  return Router();
}
