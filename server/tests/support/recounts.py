"""Recounts the providers' counters from the rows behind them, independently of the services."""

from sqlalchemy import text

SELECT_MISCOUNTED_PROVIDERS = text("""
    SELECT providers.user_id
    FROM providers,
        LATERAL (
            SELECT coalesce(sum(stars), 0) AS star_sum, count(*) AS review_count
            FROM reviews WHERE provider_id = providers.user_id AND NOT is_hidden
        ) ratings,
        LATERAL (
            SELECT count(*) AS job_count,
                count(*) FILTER (WHERE final_price BETWEEN est_min AND est_max) AS estimate_count,
                count(*) FILTER (WHERE arrived_at <= promised_arrival_at + interval '15 min') AS arrival_count
            FROM requests JOIN offers ON offers.id = accepted_offer_id
            WHERE requests.provider_id = providers.user_id AND requests.status = 'closed'
        ) jobs
    WHERE (rating_sum, rating_count, jobs_done, within_estimate_count, on_time_count)
        <> (star_sum, review_count, job_count, estimate_count, arrival_count)
""")


async def find_miscounted_providers(database):
    return (await database.execute(SELECT_MISCOUNTED_PROVIDERS)).scalars().all()
