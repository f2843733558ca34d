import express from 'express';

export function createPacksRouter() {
  return express.Router();
}
