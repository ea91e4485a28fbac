import { i18n } from '../i18n/i18n';

/** A failed request. Branch on `code`; `message` and `fields` are written for the member. */
export class ApiError extends Error {
  constructor({ code, message, reason = null, fields = {}, status = 0 }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.reason = reason;
    this.fields = fields;
    this.status = status;
  }

  /** True when repeating the same request may succeed. */
  get isRetryable() {
    return this.status === 0 || this.status >= 500;
  }
}

const CODES_BY_AXIOS_CODE = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

export function convertAxiosError({ response, code: axiosCode }) {
  if (response?.data?.code) return new ApiError({ ...response.data, status: response.status });
  const code = response ? 'unavailable' : (CODES_BY_AXIOS_CODE[axiosCode] ?? 'network');
  return new ApiError({ code, message: i18n.t(`errors.${code}`), status: response?.status });
}

/** The text to show for any thrown value. Only an ApiError's own message is meant for members. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}
