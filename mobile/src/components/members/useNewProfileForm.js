import { CHARACTER_COUNT, profileSchema } from '@family/rules/accounts/familySchemas';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** The form for the profile of someone who is new beside members with these colours. */
export const useNewProfileForm = (takenColors) =>
  useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: {
      nickname: '',
      color: MEMBER_COLORS.find((color) => !takenColors.includes(color)) ?? MEMBER_COLORS[0],
      // A family that keeps the defaults still gets a different figure each.
      character: takenColors.length % CHARACTER_COUNT,
    },
  });
