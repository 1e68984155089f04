import type { premium as english } from '../en/premium';
import { type Russian } from '../translation';

export const premium: Russian<typeof english> = {
  name: 'Премиум',
  upgrade: 'Перейти на Премиум',
  restorePurchases: 'Восстановить покупки',
  locked: 'Доступно в Премиум',

  statusFree: 'У вас бесплатная версия.',
  statusActive: 'Активен',
  statusUntil: 'Активен до {{day}}',
  statusUnverified:
    'Подписка не подтверждалась больше 7 дней. Подключитесь к интернету, чтобы вернуть её.',

  benefitWallet: 'Кошелёк с остатками наличных и безнала',
  benefitStatistics: 'Статистика доходов, расходов и пожертвований',
  benefitBackups: 'Ежедневные резервные копии в вашем аккаунте',
  benefitNoAds: 'Без рекламы',

  paywallSubtitle: 'Полная картина ваших пожертвований.',
  paywallTest: 'Это тестовая покупка, деньги не списываются.',
  monthlyPrice: 'В месяц',
  yearlyPrice: 'В год',
  monthlyBuy: 'Купить на месяц',
  yearlyBuy: 'Купить на год',

  unlockedPurchase: 'Премиум включён',
  pendingPurchase: 'Магазин ещё не подтвердил покупку.',
  nothingToRestorePurchase: 'Действующих покупок не найдено.',
  cancelledPurchase: 'Покупка отменена. Деньги не списаны.',
  offlinePurchase: 'Магазин недоступен. Подключитесь к интернету и повторите.',
  unavailablePurchase: 'В этой версии приложения покупки недоступны.',
  failedPurchase: 'Магазин не смог выполнить запрос. Повторите позже.',

  adsSpace: 'Место для рекламы',
  adsPersonalSpace: 'Место для персональной рекламы',
  adsConsent: 'Персональная реклама',
  adsConsentHint: 'Реклама никогда не видит ваши записи.',

  walletTotal: 'Общий остаток',
  walletMethod:
    'Доходы за вычетом расходов и отданного, за всё время. Учтены все записи, даже не входящие в десятину.',

  statsSpan: 'Даты для показа',
  monthSpan: 'Месяц',
  yearSpan: 'Год',
  customSpan: 'Свои даты',
  earlierStep: 'Раньше, чем {{title}}',
  laterStep: 'Позже, чем {{title}}',
  statsFlows: 'Движение денег',
  statsIncome: 'Доходы',
  statsExpenses: 'Расходы',
  statsByPerson: 'Кому отдано',
  statsOthers: 'Остальные ({{recipients, number}})',
  statsPercent: '{{percent, number}} %',
  statsNothingGiven: 'В эти даты ничего не отдано.',
  statsEmpty: 'В эти даты записей нет',
  statsEmptyHint: 'Выберите другие даты или добавьте доход.',
  statsShare: 'Доля отданного с {{day}}',
  statsChosen: 'Ваш процент',

  backupsTitle: 'Резервные копии',
  backupsNow: 'Создать копию сейчас',
  backupsLast: 'Последняя копия: {{time}}',
  backupsNeedsAccount: 'Сначала нужно будет войти.',
  backupsSignIn: 'Войти, чтобы увидеть копии',
  backupsRule:
    'Раз в день при открытии приложения создаётся копия, если записи изменились. Хранятся последние {{kept}} копий.',
  backupsKept: 'В вашем аккаунте',
  backupsNone: 'Копий пока нет',
  backupsSize: '{{kilobytes, number}} КБ',
  backupsMade: 'Копия создана',
  backupsNotMade: 'Не удалось создать копию',
  backupsRestore: 'Восстановить',
  backupsRestoreTitle: 'Восстановить копию от {{time}}?',
  backupsRestored: 'Копия восстановлена',
  backupsNotRestored: 'Копия не восстановлена',
  backupsSyncFirst:
    'Сначала устройство должно завершить первую синхронизацию. Её ход виден в настройках.',
  offlineFault: 'Нет подключения. Подключитесь и повторите.',
  insecureFault: 'Не удалось безопасно связаться с сервером. Повторите позже.',
  unauthorizedFault: 'Срок входа истёк. Войдите снова.',
  too_largeFault: 'Резервная копия не может превышать {{megabytes}} МБ. Сохраните копию в файл.',
  rate_limitedFault: 'Слишком много попыток. Повторите через час.',
  not_foundFault: 'Эту копию уже вытеснили более новые.',
  otherFault: 'Сервер не выполнил запрос. Повторите позже.',

  supportTitle: 'Написать в поддержку',
  supportSubject: 'Помощь с Tithe Tracking',
  supportNoMailApp: 'Если почта не открылась, напишите на этот адрес:',
  supportNoAddress: 'В этой сборке не указан адрес поддержки. Обратитесь к тому, кто её установил.',
  supportCopy: 'Скопировать адрес',
  supportCopied: 'Адрес скопирован',
  supportNotCopied: 'Не удалось скопировать. Адрес: {{address}}',

  crashTitle: 'Что-то пошло не так',
  crashBody: 'Приложение не смогло показать этот экран. Всё сохранённое осталось на устройстве.',
};
