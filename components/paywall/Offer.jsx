import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Banner from '@/components/ui/banner';
import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { PERIOD_NOUNS } from '@/constants/plans';
import { usePlans } from '@/hooks/usePlans';
import { describeError } from '@/lib/errors';
import BillingNotice from './BillingNotice';
import PlanOption from './PlanOption';

function wordingFor({ period, displayPrice }, storeName) {
	const noun = PERIOD_NOUNS[period];
	if (!noun) {
		return {
			action: `Buy for ${displayPrice}`,
			terms: `One payment through ${storeName}. Nothing renews.`,
		};
	}
	return {
		action: `Subscribe for ${displayPrice} a ${noun}`,
		terms: `Renews automatically at ${displayPrice} a ${noun} until you cancel in ${storeName}, at least 24 hours before the ${noun} ends.`,
	};
}

/** The store's plans with the buy and restore buttons. `billing` comes from useBilling. */
export default function Offer({ billing }) {
	const { data, error, isFetching, refetch } = usePlans();
	const [chosenId, setChosenId] = useState('yearly');
	const plans = error ? null : data;
	const chosen = plans?.find((plan) => plan.id === chosenId) ?? plans?.[0];
	const wording = chosen && wordingFor(chosen, billing.storeName);

	return (
		<View className="gap-2.5">
			{!plans && !error && (
				<View className="h-64 justify-center">
					<ActivityIndicator aria-label="Loading plans" color={palette.muted} />
				</View>
			)}
			{error && (
				<Banner
					tone="error"
					title={describeError(error)}
					message="Measuring and everything else in your plan still work."
					action={{ label: 'Try again', busy: isFetching, onPress: () => refetch() }}
				/>
			)}
			{plans && (
				<View role="radiogroup" aria-label="Plan" className="gap-1.5">
					{plans.map((plan) => (
						<PlanOption
							key={plan.id}
							plan={plan}
							isChosen={plan === chosen}
							disabled={billing.isBuying}
							onPress={() => setChosenId(plan.id)}
						/>
					))}
				</View>
			)}
			{!(error && billing.error) && <BillingNotice billing={billing} />}
			{chosen && (
				<>
					<Button
						label={wording.action}
						busy={billing.isBuying}
						disabled={billing.isRestoring}
						onPress={() => billing.buy(chosen.id)}
					/>
					<Text variant="caption" className="text-center">
						{billing.isSandbox && (
							<Text className="font-semibold text-xs text-moderate">
								Sandbox: nothing is charged.{' '}
							</Text>
						)}
						{wording.terms} The app also works without Premium.
					</Text>
				</>
			)}
			<Button
				variant="link"
				className="-mb-2 min-h-11"
				label="Restore purchases"
				busy={billing.isRestoring}
				disabled={billing.isBuying}
				onPress={billing.restore}
			/>
		</View>
	);
}
