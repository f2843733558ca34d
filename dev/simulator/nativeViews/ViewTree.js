import Ionicons from '@expo/vector-icons/Ionicons';
import './viewTree.css';

function getNodeStyle(node) {
  return {
    width: node.width,
    height: node.height,
    minWidth: node.minWidth,
    minHeight: node.minHeight,
    gap: node.gap,
    paddingInline: node.paddingHorizontal,
    paddingBlock: node.paddingVertical,
    borderRadius: node.radius,
    backgroundColor: node.backgroundColor,
    boxShadow: node.borderColor && `inset 0 0 0 1px ${node.borderColor}`,
    color: node.color,
    fontFamily: node.fontFamily && `${node.fontFamily}, sans-serif`,
    fontSize: node.fontSize,
    flexGrow: node.weight,
  };
}

function AccentedText({ node: { text, accentIndex, accentColor } }) {
  if (!text[accentIndex]) return text;
  return (
    <>
      {text.slice(0, accentIndex)}
      <span style={{ color: accentColor }}>{text[accentIndex]}</span>
      {text.slice(accentIndex + 1)}
    </>
  );
}

function NodeContent({ node, onAction }) {
  if (node.type === 'icon') {
    return <Ionicons aria-hidden name={node.icon} size={node.size} color={node.color} />;
  }
  if (node.type === 'text') {
    return (
      <span
        lang={node.languageCode}
        dir={node.isRightToLeft ? 'rtl' : 'ltr'}
        style={{ WebkitLineClamp: node.maxLines }}
      >
        <AccentedText node={node} />
      </span>
    );
  }
  return node.children.map((child, index) => (
    <ViewTree key={`${index}:${child.type}:${child.key}`} node={child} onAction={onAction} />
  ));
}

function getRole(node) {
  if (node.isLive) return 'status';
  return node.label ? 'group' : undefined;
}

/** The DOM counterpart of ViewTreeHost.kt. `onAction` receives the pressed node's action string. */
export function ViewTree({ node, onAction }) {
  const Element = node.action ? 'button' : 'div';
  const roleProps = node.action
    ? {
        type: 'button',
        disabled: node.isDisabled,
        'aria-pressed': node.isSelected,
        // These windows are not focusable on Android, so the host app's field keeps the focus.
        onMouseDown: (event) => event.preventDefault(),
        onClick: () => onAction(node.action),
      }
    : { role: getRole(node) };
  return (
    <Element
      className={`view-node view-${node.type}`}
      data-centered={node.isCentered || undefined}
      data-weighted={node.weight > 0 || undefined}
      aria-label={node.label}
      style={getNodeStyle(node)}
      {...roleProps}
    >
      <NodeContent node={node} onAction={onAction} />
    </Element>
  );
}
