#!/usr/bin/env node
import { startBackend } from './backend';
import { readConfig } from './config';

const backend = await startBackend(readConfig(process.env));
console.log(backend.url);
