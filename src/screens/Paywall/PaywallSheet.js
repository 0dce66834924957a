import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useShowToast } from '../../context/ToastContext';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { selectIsPro } from '../../store/billing';
import { BenefitList } from './BenefitList';
import { PaywallHeader } from './PaywallHeader';
import { ProductPicker } from './ProductPicker';
import { describeUnreachableStore } from './purchaseNotices';
import { RestoreButton } from './RestoreButton';
import { useProducts } from './useProducts';
import { usePurchaseActions } from './usePurchaseActions';

/** Calls onClose with whether the account was upgraded, here or by a purchase verified later. */
export function PaywallSheet({ quotaName, isVisible, onClose, onHidden }) {
  const showToast = useShowToast();
  const actions = usePurchaseActions();
  const { products, hasFailed, reload } = useProducts();
  const [chosenProduct, setChosenProduct] = useState(null);
  const product = chosenProduct ?? products?.[0];
  const isPro = useSelector(selectIsPro);
  // A 402 can open the paywall before the app has learned that Pro has lapsed.
  const [wasProOnOpen] = useState(isPro);
  const isUpgraded = actions.isConfirmed || (isPro && !wasProOnOpen);
  const notice =
    actions.notice ?? (hasFailed ? describeUnreachableStore(actions.appStore.name) : null);
  const hasPicker = !hasFailed && !actions.isUnverified;
  const decline = () => onClose(isUpgraded);

  useEffect(() => {
    if (isUpgraded && isVisible) {
      showToast({ message: 'Welcome to Voice Do Pro. No more monthly limits.' });
      onClose(true);
    }
  }, [isUpgraded, isVisible, onClose, showToast]);

  // No fixed footer: with large text, it would leave no room for the products.
  return (
    <BottomSheet label="Voice Do Pro" isVisible={isVisible} onClose={decline} onHidden={onHidden}>
      <PaywallHeader quotaName={quotaName} onClose={decline} />
      {/* A small phone cannot show the benefits, the products and a notice above the button. */}
      {!(hasPicker && notice) && <BenefitList />}
      {hasPicker && (
        <ProductPicker products={products} selectedProduct={product} onSelect={setChosenProduct} />
      )}
      {notice && <Notice {...notice} />}
      <View>
        <MainAction actions={actions} product={product} onReload={hasFailed ? reload : null} />
        <PaywallLinks actions={actions} />
      </View>
    </BottomSheet>
  );
}

function MainAction({ actions, product, onReload }) {
  // Offering the products again could charge the user twice.
  if (actions.isUnverified) {
    return (
      <Button
        label="Check again"
        isLoading={actions.runningAction !== null}
        onPress={actions.verify}
      />
    );
  }
  if (onReload) {
    return <Button label="Try again" onPress={onReload} />;
  }
  return (
    <>
      <Button
        label="Continue"
        disabled={!product}
        isLoading={actions.runningAction === 'purchase'}
        onPress={() => actions.purchase(product.id)}
      />
      <Text variant="detail" color="textMuted" align="center" style={styles.renewalTerms}>
        Renews automatically{product && ` at ${product.displayPrice} a ${product.period}`} until you
        cancel in {actions.appStore.name}.
      </Text>
    </>
  );
}

function PaywallLinks({ actions }) {
  const legalLinks = useLegalLinks();

  return (
    <View style={styles.links}>
      <RestoreButton actions={actions} />
      {legalLinks.map(({ label, shortLabel, open }) => (
        <Button
          key={label}
          role="link"
          aria-label={label}
          label={shortLabel}
          variant="mutedLink"
          isCompact
          onPress={open}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  renewalTerms: { paddingTop: 12 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    marginBottom: -8,
  },
});
