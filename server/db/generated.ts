// Written by `npm run generate`, from the migrations and server/schema. Do not edit.
import type { Generated } from 'kysely';
import type { Json } from './jsonTypes';

export interface Tables {
  account_items: {
    part: string;
    id: string;
    document: Json<'account_items.document'>;
  };
  barcode_hints: {
    barcode: string;
    fingerprint: string;
    hint: Json<'barcode_hints.hint'>;
  };
  block_documents: {
    id: string;
    created_at: string;
    document: Json<'block_documents.document'>;
  };
  blocks: {
    blocker_id: Generated<string>;
    blocked_id: string;
    created_at: Generated<string>;
  };
  change_documents: {
    id: string;
    created_at: string;
    document: Json<'change_documents.document'>;
  };
  changes: {
    id: string;
    owner_id: string;
    kind: string;
    import_id: string | null;
    count: number;
    bytes: number;
    takes_back: Generated<boolean>;
    undone_through: string | null;
    restored: Generated<number>;
    removed: Generated<number>;
    kept: Generated<number>;
    undone_at: string | null;
    created_at: string;
  };
  copies: {
    id: Generated<string>;
    owner_id: Generated<string>;
    movie_id: string;
    edition_id: string | null;
    grade_box: number | null;
    grade_sleeve: number | null;
    grade_label: number | null;
    grade_seal: number | null;
    grade_playback: number | null;
    overall_grade: Generated<string | null>;
    import_id: string | null;
    created_at: Generated<string>;
    updated_at: Generated<string>;
    changed_xid: Generated<string>;
    mold: Generated<boolean>;
    for_trade: Generated<boolean>;
    hidden: Generated<boolean>;
    imported_at: string | null;
  };
  copy_changes: {
    change_id: string;
    copy_id: string;
    before: Json<'copy_changes.before'>;
    after: Json<'copy_changes.after'>;
  };
  copy_details: {
    copy_id: string;
    owner_id: Generated<string>;
    found_where: string | null;
    found_on: string | null;
    price_paid: string | null;
    notes: string | null;
    edition_hint: Json<'copy_details.edition_hint'>;
    location: string | null;
    tags: Generated<string[]>;
    barcode: string | null;
    confirmed_details: Json<'copy_details.confirmed_details'>;
  };
  copy_documents: {
    id: string;
    owner_id: string;
    movie_id: string;
    edition_id: string;
    for_trade: boolean;
    created_at: string;
    document: Json<'copy_documents.document'>;
  };
  copy_history: {
    change_id: string;
    copy_id: string;
    before: Json<'copy_history.before'>;
    after: Json<'copy_history.after'>;
    kind: string;
    created_at: string;
    takes_back: boolean;
    undone_at: string;
  };
  copy_states: {
    id: string;
    owner_id: string;
    movie_id: string;
    edition_id: string;
    grade_box: number;
    grade_sleeve: number;
    grade_label: number;
    grade_seal: number;
    grade_playback: number;
    mold: boolean;
    for_trade: boolean;
    hidden: boolean;
    overall_grade: string;
    import_id: string;
    imported_at: string;
    created_at: string;
    updated_at: string;
    has_details: boolean;
    edition_hint: Json<'copy_states.edition_hint'>;
    confirmed_details: Json<'copy_states.confirmed_details'>;
    found_where: string;
    found_on: string;
    price_paid: string;
    notes: string;
    location: string;
    tags: string[];
    barcode: string;
  };
  decision_documents: {
    id: string;
    edition_id: string;
    created_at: string;
    document: Json<'decision_documents.document'>;
  };
  decisions: {
    id: Generated<string>;
    edition_id: string | null;
    suggestion_id: string | null;
    verdict: 'approved' | 'rejected';
    moderator_id: string | null;
    note: string | null;
    before: Json<'decisions.before'>;
    after: Json<'decisions.after'>;
    edition_version: number | null;
    created_at: Generated<string>;
    taken_back_at: string | null;
    taken_back_by: string | null;
    former_movie_id: Generated<string | null>;
    action: Generated<string>;
    person_id: string | null;
    quote: string | null;
    review_id: string | null;
    by_operator: Generated<boolean>;
    report_id: string | null;
  };
  deleted_copies: {
    owner_id: string;
    copy_id: string;
    deleted_at: Generated<string>;
    changed_xid: Generated<string>;
    contents: Json<'deleted_copies.contents'>;
  };
  deleted_copy_documents: {
    id: string;
    created_at: string;
    document: Json<'deleted_copy_documents.document'>;
  };
  edition_documents: {
    id: string;
    movie_id: string;
    barcode: string;
    status: string;
    version: number;
    created_at: string;
    release_year: number;
    usable: boolean;
    document: Json<'edition_documents.document'>;
    with_movie: Json<'edition_documents.with_movie'>;
  };
  edition_submissions: {
    edition_id: string;
    created_by: string | null;
    reviewed_by: string | null;
    review_note: string | null;
    duplicate_of: string | null;
  };
  editions: {
    id: Generated<string>;
    movie_id: string;
    studio: Generated<string>;
    distributor: Generated<string>;
    release_year: number | null;
    catalog_number: string | null;
    barcode: string | null;
    case_type: Generated<'clamshell' | 'slipcase' | 'other'>;
    big_box: Generated<boolean>;
    market: Generated<'rental' | 'sell_through' | 'unknown'>;
    hifi_stereo: Generated<boolean>;
    screener: Generated<boolean>;
    variant_label: string | null;
    extra_notes: string | null;
    status: Generated<'pending' | 'approved' | 'rejected' | 'merged' | 'retired'>;
    version: Generated<number>;
    created_at: Generated<string>;
    changed_xid: Generated<string>;
    video_standard: Generated<'ntsc' | 'pal' | 'secam' | 'unknown'>;
    tape_count: Generated<number>;
    also_contains: string | null;
    merged_into: string | null;
    search_words: string | null;
    number_key: string | null;
    studio_key: string | null;
    distributor_key: string | null;
  };
  feed_documents: {
    id: string;
    created_at: string;
    document: Json<'feed_documents.document'>;
  };
  feed_events: {
    id: Generated<string>;
    actor_id: string;
    type: 'copy_added' | 'review_posted' | 'top10_changed' | 'copies_imported';
    subject_id: string;
    copy_count: number | null;
    created_at: Generated<string>;
  };
  follows: {
    follower_id: Generated<string>;
    followee_id: string;
    created_at: Generated<string>;
  };
  friendships: {
    id: Generated<string>;
    requester_id: string;
    addressee_id: string;
    status: Generated<'pending' | 'accepted' | 'declined'>;
    created_at: Generated<string>;
  };
  history_documents: {
    id: string;
    copy_id: string;
    created_at: string;
    document: Json<'history_documents.document'>;
  };
  import_rows: {
    import_id: string;
    line: number;
    owner_id: Generated<string>;
    cells: Json<'import_rows.cells'>;
    forced: Generated<boolean>;
    state: Generated<'unread' | 'matched' | 'new_title' | 'needs_choice' | 'waiting' | 'left_out'>;
    reading: Json<'import_rows.reading'>;
    movie_id: string | null;
    edition_id: string | null;
    choice: 'movie' | 'new_title' | 'leave_out' | null;
    copy_id: string | null;
    title_id: string | null;
    owned: Generated<number>;
    row_group: Generated<string>;
    copies_to_add: Generated<number>;
  };
  imports: {
    id: Generated<string>;
    owner_id: Generated<string>;
    status: Generated<'matching' | 'ready' | 'done' | 'failed'>;
    fingerprint: string;
    layout: Json<'imports.layout'>;
    revision: Generated<number>;
    row_count: number;
    copy_count: number | null;
    created_at: Generated<string>;
    committed_at: string | null;
    source: Generated<'sheet' | 'titles'>;
    notice: string | null;
    failure: string | null;
    changed_count: Generated<number>;
    want_count: Generated<number>;
    staging_since: string | null;
    kept_count: Generated<number>;
  };
  movie_documents: {
    id: string;
    document: Json<'movie_documents.document'>;
  };
  movies: {
    id: Generated<string>;
    tmdb_id: number | null;
    title: string;
    release_year: number | null;
    poster_path: string | null;
    overview: Generated<string>;
    cached_at: Generated<string>;
    approved_edition_count: Generated<number>;
    changed_xid: Generated<string>;
    imdb_id: string | null;
    other_titles: Generated<string[]>;
    is_public: Generated<boolean>;
    merged_into: string | null;
  };
  report_documents: {
    id: string;
    target_id: string;
    document: Json<'report_documents.document'>;
  };
  reports: {
    id: string;
    target_type: 'review' | 'user' | 'edition' | 'movie';
    target_id: string;
    reason: string;
    created_at: Generated<string>;
  };
  review_documents: {
    id: string;
    movie_id: string;
    user_id: string;
    created_at: string;
    document: Json<'review_documents.document'>;
  };
  reviews: {
    id: Generated<string>;
    user_id: Generated<string>;
    movie_id: string;
    rating: number;
    body: string | null;
    created_at: Generated<string>;
    updated_at: Generated<string>;
    folded_into: string | null;
    is_appended: Generated<boolean>;
    removal_note: string | null;
  };
  shelved_copies: {
    id: string;
    owner_id: string;
    movie_id: string;
    edition_id: string;
    grade_box: number;
    grade_sleeve: number;
    grade_label: number;
    grade_seal: number;
    grade_playback: number;
    overall_grade: string;
    import_id: string;
    created_at: string;
    updated_at: string;
    changed_xid: string;
    mold: boolean;
    for_trade: boolean;
    hidden: boolean;
    imported_at: string;
  };
  shelves: {
    owner_id: string;
    visible: boolean;
  };
  suggestion_documents: {
    id: string;
    status: string;
    author_id: string;
    created_at: string;
    document: Json<'suggestion_documents.document'>;
  };
  suggestions: {
    id: Generated<string>;
    target_type:
      | 'edition'
      | 'movie_link'
      | 'edition_merge'
      | 'edition_retire'
      | 'movie_merge'
      | 'movie_rename';
    target_id: string;
    proposed_changes: Json<'suggestions.proposed_changes'>;
    base_values: Json<'suggestions.base_values'>;
    reason: string;
    author_id: Generated<string | null>;
    status: Generated<'pending' | 'approved' | 'rejected'>;
    reviewer_id: string | null;
    review_note: string | null;
    version: Generated<number>;
    created_at: Generated<string>;
    pending_movie_id: Generated<string | null>;
    edition_then: Generated<Json<'suggestions.edition_then'>>;
    suggested_movie_id: Generated<string | null>;
  };
  top_ten_entries: {
    user_id: string;
    copy_id: string;
    position: number;
  };
  user_documents: {
    id: string;
    document: Json<'user_documents.document'>;
  };
  users: {
    id: Generated<string>;
    username: string;
    username_key: Generated<string>;
    is_moderator: Generated<boolean>;
    shelf_public: Generated<boolean>;
    created_at: Generated<string>;
    suspension_note: string | null;
  };
  vcrs: {
    id: Generated<string>;
    owner_id: Generated<string>;
    brand: string;
    model: Generated<string>;
    hifi: Generated<boolean>;
    notes: string | null;
    created_at: Generated<string>;
  };
  viewer_follows: {
    user_id: string;
    created_at: string;
    state: string;
  };
  viewer_friendships: {
    user_id: string;
    created_at: string;
    state: string;
  };
  want_documents: {
    id: string;
    movie_id: string;
    edition_id: string;
    created_at: string;
    document: Json<'want_documents.document'>;
  };
  wants: {
    id: Generated<string>;
    owner_id: Generated<string>;
    movie_id: string;
    edition_id: string | null;
    note: string | null;
    import_id: string | null;
    created_at: Generated<string>;
    changed_xid: Generated<string>;
  };
}

export interface SqlFunctions {
  account_document: (...args: []) => Json<'account_document'>;
  add_copy: (...args: [copy: string | null, fields: object | string | null]) => void;
  add_titles: (...args: [titles: object | string | null]) => void;
  amend_suggestion: (
    ...args: [suggestion: string | null, changes: object | string | null, new_reason: string | null]
  ) => void;
  author_of_item: (...args: [made: string | null]) => string;
  begin_attempt: (
    ...args: [address_key: string | null, client: string | null, made_for: string | null]
  ) => string;
  block_user: (...args: [other: string | null]) => void;
  blocked_users: (...args: []) => string;
  cache_tmdb_movie: (
    ...args: [film: object | string | null, keys: object | string | null, former_id: number | null]
  ) => string;
  can_build_on: (...args: [movie: string | null]) => boolean;
  can_own: (...args: [movie: string | null, edition: string | null]) => boolean;
  can_see_submission: (...args: [edition: string | null]) => boolean;
  can_see_use_of_movie: (...args: [movie: string | null]) => boolean;
  change_password: (
    ...args: [client: string | null, new_hash: string | null, session_hash: string | null]
  ) => Json<'change_password'>;
  commit_step: (...args: [import: string | null, most_copies: number | null]) => boolean;
  commits_under_way: (...args: []) => Json<'commits_under_way'>;
  company_names: (...args: [field: string | null, start: string | null]) => string[];
  contributor_record: (...args: [contributor: string | null]) => Json<'contributor_record'>;
  correct_title: (
    ...args: [
      movie: string | null,
      new_title: string | null,
      new_year: number | null,
      keys: object | string | null,
    ]
  ) => void;
  current_edition: (...args: [edition: string | null]) => string;
  cursor_after: (...args: [instant: string | null, id: string | null]) => string;
  decide_edition: (
    ...args: [
      edition: string | null,
      verdict: string | null,
      seen_version: number | null,
      note: string | null,
      tidied: object | string | null,
      twin: string | null,
    ]
  ) => string;
  decide_suggestion: (
    ...args: [
      suggestion: string | null,
      verdict: string | null,
      seen_version: number | null,
      note: string | null,
    ]
  ) => string;
  delete_account_step: (...args: []) => boolean;
  delete_copies: (...args: [change: string | null, ids: string[] | null]) => void;
  delete_title: (...args: [movie: string | null]) => void;
  deleted_documents: (...args: [ids: string[] | null]) => string;
  discard_step: (...args: [import: string | null]) => boolean;
  dismiss_report: (...args: [report: string | null]) => string;
  edit_copies: (
    ...args: [change: string | null, kind: string | null, edits: object | string | null]
  ) => void;
  edit_edition: (
    ...args: [edition: string | null, changes: object | string | null, seen_version: number | null]
  ) => void;
  editable_titles: (...args: []) => string;
  edition_activity: (...args: [edition: string | null]) => string;
  edition_owner_count: (...args: [edition: string | null]) => number;
  editions_by_barcode: (
    ...args: [spellings: string[] | null, skipped: number | null, page_size: number | null]
  ) => Json<'editions_by_barcode'>;
  editions_matching: (...args: [words: string | null]) => string;
  end_friendship: (...args: [other: string | null]) => void;
  enter_session: (...args: [session_hash: string | null]) => string;
  erase_deleted: (...args: [ids: string[] | null]) => number;
  feed_event_ids: (
    ...args: [before_time: string | null, before_id: string | null, most: number | null]
  ) => string[];
  feed_page: (
    ...args: [before_time: string | null, before_id: string | null, page_size: number | null]
  ) => Json<'feed_page'>;
  find_movies: (
    ...args: [keys: string[] | null, tmdb_ids: number[] | null, imdb_ids: string[] | null]
  ) => Json<'find_movies'>;
  forget_tmdb_details: (...args: [film_id: number | null, is_gone: boolean | null]) => void;
  is_editable_title: (...args: [movie: string | null]) => boolean;
  is_shelved: (
    ...args: [import: string | null, imported_at: string | null, under_way: object | string | null]
  ) => boolean;
  is_signed_in: (...args: []) => boolean;
  is_undoable: (...args: [kind: string | null]) => boolean;
  is_usable: (...args: [edition: string | null, status: string | null]) => boolean;
  iso: (...args: [instant: string | null]) => string;
  issue_invitation: (...args: [hash: string | null]) => string;
  likely_distributors: (...args: [code: string | null]) => string[];
  lock_shelf: (...args: []) => void;
  make_repair: (
    ...args: [
      action: string | null,
      target: string | null,
      kept: string | null,
      note: string | null,
    ]
  ) => string;
  match_title: (...args: [movie: string | null, film: string | null]) => void;
  may_see_copy: (
    ...args: [is_own: boolean | null, hidden: boolean | null, is_shelf_visible: boolean | null]
  ) => boolean;
  me_document: (...args: []) => Json<'me_document'>;
  movies_containing: (...args: [words: string | null]) => Json<'movies_containing'>;
  next_in_queue: (...args: [queue: string | null, item: string | null]) => string;
  numeral: (...args: [count: object | string | null]) => string;
  own_shelf_page: (
    ...args: [before_time: string | null, before_id: string | null, page_size: number | null]
  ) => string;
  own_title_named: (...args: [words: string | null, made_in: number | null]) => string;
  page_document: (
    ...args: [
      documents: object | string[] | null,
      times: string[] | null,
      ids: string[] | null,
      page_size: number | null,
    ]
  ) => Json<'page_document'>;
  prepare_commit: (...args: [import: string | null]) => boolean;
  present_values: (...args: [copy: string | null]) => Json<'present_values'>;
  profile_document: (...args: [person: string | null]) => Json<'profile_document'>;
  queue_counts: (...args: []) => Json<'queue_counts'>;
  rating_of: (...args: [movie: string | null]) => string;
  refuse: (
    ...args: [
      status: number | null,
      code: string | null,
      message: string | null,
      field: string | null,
    ]
  ) => void;
  rejection_of: (...args: [edition: string | null]) => string;
  remembered_movie: (...args: [movie: string | null]) => Json<'remembered_movie'>;
  remove_review: (...args: [review: string | null, note: string | null]) => string;
  repair_impact: (...args: [target: string | null]) => Json<'repair_impact'>;
  report_page: (
    ...args: [after_time: string | null, after_id: string | null, page_size: number | null]
  ) => Json<'report_page'>;
  reported_review_ids: (...args: []) => string[];
  request_friendship: (...args: [other: string | null]) => void;
  require_friendship: (
    ...args: [other: string | null, seen: string | null, wanted: string | null]
  ) => void;
  require_moderator: (...args: []) => void;
  require_small_change: (
    ...args: [ids: string[] | null, moves: number | null, written: number | null]
  ) => void;
  require_visible_shelf: (...args: [shelf_owner: string | null]) => void;
  reset_password: (
    ...args: [
      address_key: string | null,
      code_hash: string | null,
      client: string | null,
      new_hash: string | null,
      session_hash: string | null,
    ]
  ) => Json<'reset_password'>;
  restorable_since: (...args: []) => string;
  restore_copy: (...args: [copy: string | null]) => void;
  save_top_ten: (...args: [copy_ids: string[] | null, seen: string[] | null]) => void;
  search_editions: (
    ...args: [
      words: string | null,
      company: string | null,
      skipped: number | null,
      most: number | null,
    ]
  ) => Json<'search_editions'>;
  search_movies: (
    ...args: [keys: string[] | null, loosely: boolean | null]
  ) => Json<'search_movies'>;
  search_row_details: (...args: [ids: string[] | null]) => Json<'search_row_details'>;
  shelf_changes: (...args: [since: string | null, most: number | null]) => Json<'shelf_changes'>;
  shelf_page: (
    ...args: [
      shelf_owner: string | null,
      before_time: string | null,
      before_id: string | null,
      page_size: number | null,
    ]
  ) => Json<'shelf_page'>;
  shelf_plan: (
    ...args: [first_size: number | null, page_size: number | null]
  ) => Json<'shelf_plan'>;
  sign_in: (
    ...args: [
      address_key: string | null,
      client: string | null,
      checked_hash: string | null,
      session_hash: string | null,
    ]
  ) => Json<'sign_in'>;
  sign_out: (...args: [session_hash: string | null]) => void;
  sign_up: (
    ...args: [
      username: string | null,
      email: string | null,
      email_key: string | null,
      password_hash: string | null,
      invitation: string | null,
      session_hash: string | null,
    ]
  ) => Json<'sign_up'>;
  store_edition_keys: (...args: [keys: object | string | null]) => void;
  submitted_by_viewer: (...args: [edition: string | null]) => boolean;
  suspend_user: (...args: [person: string | null, note: string | null]) => string;
  sync_horizon: (...args: []) => string;
  sync_token: (...args: []) => string;
  take_back: (...args: [decision: string | null]) => void;
  take_back_obstacle: (...args: [decision: string | null]) => string;
  titles_on_shelf: (
    ...args: [shelf_owner: string | null, keys: string[] | null]
  ) => Json<'titles_on_shelf'>;
  titles_to_match: (...args: [most: number | null]) => Json<'titles_to_match'>;
  top_movies_of: (...args: [person: string | null]) => Json<'top_movies_of'>[];
  top_ten_of: (...args: [person: string | null]) => Json<'top_ten_of'>;
  undo_step: (...args: [change: string | null]) => boolean;
  unseen_user_ids: (...args: []) => string;
  values_at: (...args: [copy: string | null, instant: string | null]) => Json<'values_at'>;
  values_of_copy: (...args: [tape: string | null]) => Json<'values_of_copy'>;
  viewer_friend_ids: (...args: []) => string;
  viewer_id: (...args: []) => string;
  viewer_is_moderator: (...args: []) => boolean;
  wants_stamp: (...args: []) => string;
  with_movie_named: (...args: [changes: object | string | null]) => Json<'with_movie_named'>;
  with_subject_named: (...args: [fields: object | string | null]) => Json<'with_subject_named'>;
  withdraw_edition: (...args: [edition: string | null]) => void;
  withheld_item_ids: (...args: []) => string;
}
