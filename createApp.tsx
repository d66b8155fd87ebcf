import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { ServicesContext } from '~/contexts/ServicesContext';
import type { AppServices } from '~/services/appServices';

const routes = require.context('./app', true, /\.tsx$/);

export function createApp(services: AppServices): ComponentType {
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
