import application from './application.json';
import assistant from './assistant.json';
import auth from './auth.json';
import browse from './browse.json';
import chat from './chat.json';
import common from './common.json';
import compose from './compose.json';
import errors from './errors.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import photos from './photos.json';
import provider from './provider.json';
import queue from './queue.json';
import requests from './requests.json';
import reviewer from './reviewer.json';
import settings from './settings.json';

export const ar = {
  application,
  assistant,
  auth,
  browse,
  chat,
  common,
  compose,
  errors,
  moderation,
  notifications,
  photos,
  provider,
  queue,
  requests,
  reviewer,
  settings,
};
