// React's tags for function, class, forwardRef and memo components, and its flag for "has rendered".
const COMPONENT_TAGS = new Set([0, 1, 11, 15]);
const PERFORMED_WORK = 1;
const TEXT_TAG = 6;

const nameOf = (type) => type.displayName || type.name || type.render?.name || 'Anonymous';

const isInText = (fiber) => fiber !== null && (fiber.type === 'Text' || isInText(fiber.return));

/**
 * Reports each component of each commit, the way React DevTools finds them. It also objects to bare
 * text, as a phone's renderer does and the test renderer does not. Call before React loads.
 */
export function watchCommits(report, afterCommit) {
  function visit(fiber) {
    const { alternate, tag, flags, type } = fiber;
    if (COMPONENT_TAGS.has(tag) && flags & PERFORMED_WORK) report(nameOf(type));
    if (tag === TEXT_TAG && !isInText(fiber))
      console.error(`"${fiber.memoizedProps}" is outside any <Text>`);
    if (fiber.child === alternate?.child) return;
    for (let { child } = fiber; child; child = child.sibling) visit(child);
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    ...globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__,
    isDisabled: false,
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_renderer, root) {
      visit(root.current);
      afterCommit(root.containerInfo);
    },
  };
}
