import { App } from '@drawbar/app/src/App';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { createDevelopmentServices } from './createDevelopmentServices';

const servicesPromise = createDevelopmentServices();

registerRootComponent(function DevelopmentApp() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    servicesPromise.then(setServices);
  }, []);
  return services && <App services={services} />;
});
