import express from 'express';

export function createDictionaryRouter() {
  return express.Router();
}
