import { boolean, object, string, type InferType } from 'yup';
import { authorSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { definePublicText, timestampSchema, uuidSchema, type TextLimit } from '../core/fields';
import { MBTI_TYPES } from '../core/mbti';
import { normalizeForScanning } from '../core/personal-info/normalization';
import { reportReasonSchema } from '../core/report-reasons';
import { foldText } from '../core/text';

export const NICKNAME_LIMIT: TextLimit = { min: 2, max: 20 };

/** The width and height of a stored avatar, in pixels. */
export const AVATAR_SIZE = 256;

// The patterns match folded text, so their kana are hiragana.
const RESERVED_SUBSTRING_PATTERN =
  /運[営營]|うんえい|公式|管理人|管理者|事務局|もでれーた|あとばなし|(?:退会|削除)(?:済み?|した|された)?(?:の)?(?:ゆーざ|めんばー|あかうんと)|退会済|atobanashi|moderator|administrator|deleted(?:user|member|account)/;
// These are reserved only as whole words, so that "badminton" and "カフェスタッフ" are accepted.
const RESERVED_WORD_PATTERN = /(?:^|[^a-z])(?:admin|staff|official|support)(?:$|[^a-z])/;
const RESERVED_NAME_PATTERN =
  /^(?:すたっふ[a-z]?|さぽーと(?:せんたー|ちーむ|窓口)?|あどみん|deleted)$/;
const NON_LETTER_PATTERN = /[^a-zぁ-ゖー一-鿿]/g;
const CAMEL_CASE_BOUNDARY_PATTERN = /(?<=[a-z])(?=[A-Z])/g;

function isReservedNickname(nickname: string): boolean {
  const normalizedName = normalizeForScanning(nickname);
  const letters = foldText(normalizedName).replace(NON_LETTER_PATTERN, '');
  const words = foldText(normalizedName.replace(CAMEL_CASE_BOUNDARY_PATTERN, ' '));
  return (
    RESERVED_SUBSTRING_PATTERN.test(letters) ||
    RESERVED_NAME_PATTERN.test(letters) ||
    RESERVED_WORD_PATTERN.test(letters) ||
    RESERVED_WORD_PATTERN.test(words)
  );
}

export const profileInputSchema = object({
  nickname: definePublicText(NICKNAME_LIMIT)
    .test('reserved', (nickname) => nickname === undefined || !isReservedNickname(nickname))
    .defined(),
  mbti: string().oneOf(MBTI_TYPES).nullable(),
});
export type ProfileInput = InferType<typeof profileInputSchema>;

export const userSchema = authorSchema.shape({
  role: string()
    .oneOf(['member', 'moderator'] as const)
    .required(),
  status: string()
    .oneOf(['active', 'suspended', 'deleted'] as const)
    .required(),
  /** The rule at issue. Present only while `status` is `suspended`. */
  suspensionReason: reportReasonSchema,
  ageConfirmedAt: timestampSchema.required(),
  createdAt: timestampSchema.required(),
});
export type User = InferType<typeof userSchema>;

export const profileEndpoints = {
  createProfile: defineEndpoint({
    method: 'POST',
    path: '/me',
    summary: 'Create the profile of a new account',
    access: 'account',
    input: profileInputSchema.shape({ ageConfirmed: boolean().isTrue().required() }),
    response: userSchema,
  }),
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: "Get the member's own profile",
    access: 'member',
    response: userSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the nickname or MBTI type',
    access: 'activeMember',
    input: profileInputSchema.partial(),
    response: userSchema,
  }),
  uploadAvatar: defineEndpoint({
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Replace the avatar',
    access: 'activeMember',
    upload: { mediaTypes: ['image/jpeg', 'image/png', 'image/webp'], maxBytes: 8 * 1024 * 1024 },
    response: userSchema,
  }),
  deleteAvatar: defineEndpoint({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove the avatar',
    access: 'member',
    response: userSchema,
  }),
  getAvatar: defineEndpoint({
    method: 'GET',
    path: '/avatars/:id',
    summary: 'Get an avatar by its unguessable id',
    // An image element cannot send a token.
    access: 'guest',
    input: object({ id: uuidSchema.required() }),
    responseType: 'image/webp',
  }),
};
