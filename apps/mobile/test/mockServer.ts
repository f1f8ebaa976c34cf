import MockAdapter from 'axios-mock-adapter';
import { httpClient } from '../src/services/httpClient';

/** Answers the app's requests, with 404 where no handler matches. Reset after each test. */
export const mockServer = new MockAdapter(httpClient);

afterEach(() => mockServer.reset());
