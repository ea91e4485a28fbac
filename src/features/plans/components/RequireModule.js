import { goBack, openWebPage } from '../../../lib/navigation';
import { findRouteModule } from '../../../session/modules';
import { useHasModule } from '../../../session/store';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { UpgradeNotice } from './UpgradeNotice';

function RequireModule({ module, children }) {
  if (useHasModule(module)) return children;
  return (
    <Screen>
      <ScreenHeader hasBack />
      <ScreenScroll className="px-5">
        <UpgradeNotice
          module={module}
          onUpgrade={() => openWebPage('/membership')}
          onClose={() => goBack()}
        />
      </ScreenScroll>
    </Screen>
  );
}

/** A navigator's `screenLayout`: a route of a module that the plan lacks shows the notice. */
export function renderGatedScreen({ route, children }) {
  const module = findRouteModule(route.name);
  return module ? <RequireModule module={module}>{children}</RequireModule> : children;
}
