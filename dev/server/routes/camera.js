import express from 'express';

export function createCameraRouter() {
  return express.Router();
}
