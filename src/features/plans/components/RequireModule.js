import { goBack, openWebPage } from '../../../lib/navigation';
import { findRouteModules } from '../../../session/modules';
import { useMember } from '../../../session/store';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { UpgradeNotice } from './UpgradeNotice';

function RequireModule({ modules, children }) {
  const ownModules = useMember().plan.modules;
  if (modules.some((module) => ownModules.includes(module))) return children;
  return (
    <Screen>
      <ScreenHeader hasBack />
      <ScreenScroll className="px-5">
        <UpgradeNotice
          module={modules[0]}
          onUpgrade={() => openWebPage('/membership')}
          onClose={() => goBack()}
        />
      </ScreenScroll>
    </Screen>
  );
}

/** A navigator's `screenLayout`: a route of a module that the plan lacks shows the notice. */
export function renderGatedScreen({ route, children }) {
  const modules = findRouteModules(route.name);
  return modules.length > 0 ? (
    <RequireModule modules={modules}>{children}</RequireModule>
  ) : (
    children
  );
}
